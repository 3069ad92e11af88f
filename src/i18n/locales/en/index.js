import account from './account.json';
import activity from './activity.json';
import attendance from './attendance.json';
import auth from './auth.json';
import bookings from './bookings.json';
import branches from './branches.json';
import common from './common.json';
import corrections from './corrections.json';
import counter from './counter.json';
import customers from './customers.json';
import imports from './imports.json';
import pages from './pages.json';
import payroll from './payroll.json';
import pictures from './pictures.json';
import pos from './pos.json';
import printer from './printer.json';
import profit from './profit.json';
import queue from './queue.json';
import receipt from './receipt.json';
import reports from './reports.json';
import services from './services.json';
import shifts from './shifts.json';
import staff from './staff.json';
import stock from './stock.json';
import sync from './sync.json';
import transactions from './transactions.json';
import vouchers from './vouchers.json';

export const en = {
  account,
  activity,
  attendance,
  auth,
  bookings,
  branches,
  common,
  corrections,
  counter,
  customers,
  imports,
  pages,
  payroll,
  pictures,
  pos,
  printer,
  profit,
  queue,
  receipt,
  reports,
  services,
  shifts,
  staff,
  stock,
  sync,
  transactions,
  vouchers,
};
