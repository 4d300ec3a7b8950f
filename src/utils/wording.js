export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const DAY = new Intl.DateTimeFormat(undefined, { year: 'numeric', month: 'short', day: 'numeric' });
const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export const formatDay = (timestamp) => DAY.format(new Date(timestamp));
export const formatMoment = (timestamp) => `${formatDay(timestamp)}, ${TIME.format(new Date(timestamp))}`;
