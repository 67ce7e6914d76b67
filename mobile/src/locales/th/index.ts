import account from './account.json';
import addresses from './addresses.json';
import admin from './admin.json';
import application from './application.json';
import auth from './auth.json';
import availability from './availability.json';
import booking from './booking.json';
import call from './call.json';
import chat from './chat.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import finance from './finance.json';
import learners from './learners.json';
import media from './media.json';
import notes from './notes.json';
import notifications from './notifications.json';
import payment from './payment.json';
import request from './request.json';
import review from './review.json';
import safety from './safety.json';
import search from './search.json';
import series from './series.json';
import students from './students.json';
import teacher from './teacher.json';
import wallet from './wallet.json';

export const th = {
  account,
  addresses,
  admin,
  application,
  auth,
  availability,
  booking,
  call,
  chat,
  common,
  dashboard,
  errors,
  finance,
  learners,
  media,
  notes,
  notifications,
  payment,
  request,
  review,
  safety,
  search,
  series,
  students,
  teacher,
  wallet,
};
