import { formatDay } from './dates';

/**
 * What a printout says beside the learner's own words.
 * @param {import('i18next').TFunction} t
 * @returns {import('../../notebook/print/printout').Words}
 */
export const printedWords = (t) => ({
  language: t('language.tag'),
  name: t('printed.name'),
  date: t('printed.date'),
  answerKey: t('printed.answerKey'),
  withAnswers: t('printed.withAnswers'),
  answer: t('sides.answer'),
  note: t('fields.note'),
  noAnswer: t('content.noAnswer'),
  asWritten: t('content.page.asWritten'),
  asCorrected: t('content.page.asCorrected'),
  history: t('item.history'),
  notReviewed: t('item.notReviewed'),
  imageUnavailable: t('content.imageUnavailable'),
  questionImage: (number) => t('content.image.question', { number }),
  answerImage: (number) => t('content.image.answer', { number }),
  day: (day) => formatDay(t, day, 'date'),
  review: ({ day, stars, intervalAfter }, leftCompleted) =>
    [
      formatDay(t, day, 'date'),
      t('counts.stars', { count: stars }),
      leftCompleted ? t('states.completed') : `+${t('counts.days', { count: intervalAfter })}`,
    ].join('  ·  '),
  title: (kind, subjects) =>
    subjects.length === 1
      ? t(`printed.subjectTitles.${kind}`, { subject: subjects[0] })
      : t(`printed.titles.${kind}`),
});
