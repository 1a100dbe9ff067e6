export const closed = {
  badge: 'Closed today',
  weekly: 'Closed today, as on every {{weekday}}.',
  holiday: 'Closed today for {{name}}.',
  reopens: 'Opens on {{weekday}}, {{day}}.',
  weekdays: {
    sunday: 'Sunday',
    monday: 'Monday',
    tuesday: 'Tuesday',
    wednesday: 'Wednesday',
    thursday: 'Thursday',
    friday: 'Friday',
    saturday: 'Saturday',
  },
  tomorrow: {
    weekly: 'Closed tomorrow, as on every {{weekday}}.',
    holiday: 'Closed tomorrow for {{name}}.',
  },
};
