import core from './core.json';
import journal from './journal.json';
import privacy from './privacy.json';
import reader from './reader.json';
import reminders from './reminders.json';
import search from './search.json';
import timer from './timer.json';
import trail from './trail.json';
import transfer from './transfer.json';

export default {
  ...core,
  ...timer,
  ...journal,
  ...search,
  ...reader,
  ...privacy,
  ...trail,
  ...reminders,
  ...transfer,
  errors: {
    ...core.errors,
    ...timer.errors,
    ...journal.errors,
    ...search.errors,
    ...reader.errors,
    ...privacy.errors,
    ...trail.errors,
    ...reminders.errors,
    ...transfer.errors,
  },
};
