import { format } from 'date-fns/format';

export function formatDate(date) {
  return format(date, 'd MMM yyyy');
}

export function formatDayAndMonth(date) {
  return format(date, 'd MMM');
}

export function formatTime(date) {
  return format(date, 'HH:mm');
}
