export interface Phone {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  /** Multiplies the size of reading text, as the system text size does on a phone. */
  fontScale: number;
}

const REGULAR = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 20 } };

export const PHONES: Phone[] = [
  { name: 'regular', ...REGULAR, fontScale: 1 },
  {
    name: 'small',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    fontScale: 1,
  },
  { name: 'largeText', ...REGULAR, fontScale: 2 },
];
