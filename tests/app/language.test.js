import { screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { tables } from '../support/notebook';
import { phone } from '../support/phone';

test('the loop runs in Chinese on a Chinese phone, and what is stored does not depend on it', async () => {
  phone.languages = ['fr', 'zh', 'en'];
  await app.launch();
  expect(screen.getByText('1月5日 星期二')).toBeOnTheScreen();
  await app.openTab('添加');
  await app.tap('输入');
  await app.tap('保存');
  expect(screen.getByText('请选择科目，或输入新的科目。')).toBeOnTheScreen();
  await app.fill({ 题目文字: '{{count}} $t(appName) <b>' });
  await app.toggle('数学');
  await app.toggle('粗心大意');
  await app.tap('保存');
  await app.tap('{{count}} $t(appName) <b>, 数学, 今天到期');
  await app.tap('显示答案');
  await app.tap('1 星, 不会, 1 天后再复习');
  expect(screen.getByText('复习了 1 道题')).toBeOnTheScreen();
  expect(tables().items).toMatchObject([{ state: 'active', dueDay: '2027-01-06' }]);
});

test('a change of the phone’s language shows on return, and a filter stays set', async () => {
  await app.launch();
  await app.type('Q');
  await app.openTab('All');
  await app.tap('State filter: any');
  await app.choose('Completed');

  phone.languages = ['zh'];
  await app.returnToAppAt('2027-01-05T11:00');
  expect(app.button('按状态筛选：已掌握')).toBeOnTheScreen();
  phone.languages = ['de'];
  await app.returnToAppAt('2027-01-05T12:00');
  expect(app.button('State filter: Completed')).toBeOnTheScreen();
});
