const MB = 1024 ** 2;
const GB = 1024 ** 3;

export const formatBytes = (bytes: number): string => {
    const [amount, unit] = bytes >= 1000 * MB ? [bytes / GB, 'GB'] : [bytes / MB, 'MB'];
    return `${Number(amount.toFixed(amount < 10 ? 1 : 0))}\u00a0${unit}`;
};
