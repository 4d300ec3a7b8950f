const twoDigits = (number) => String(number).padStart(2, '0');

/** Such as plinth-2027-03-14-093005-white-studio-1600x1600.jpg. One task's files sort together. */
export function exportFileName({ task, result, size, watermarked }) {
  const made = new Date(task.createdAt);
  const parts = [
    'plinth',
    ...[made.getFullYear(), made.getMonth() + 1, made.getDate()].map(twoDigits),
    [made.getHours(), made.getMinutes(), made.getSeconds()].map(twoDigits).join(''),
    ...result.background.split('_'),
    `${size.width}x${size.height}`,
  ];
  return `${parts.join('-')}${watermarked ? '-watermarked' : ''}.jpg`;
}
