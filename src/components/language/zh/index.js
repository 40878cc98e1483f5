import app from './app.json';
import capture from './capture.json';
import errors from './errors.json';
import print from './print.json';
import study from './study.json';

export const zh = { ...app, ...capture, ...errors, ...print, ...study };
