import { createContext, use } from 'react';

export const TodayContext = createContext('');

/**
 * The local date. It turns over at midnight and on return to the foreground.
 * @returns {import('../../notebook/days').Day}
 */
export const useToday = () => use(TodayContext);
