import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '@/lib/format/dates';
import { formatCents, formatCompactMoney, formatMoney } from '@/lib/format/money';

export type CellType = 'text' | 'number' | 'money' | 'percent' | 'factor' | 'date' | 'month';
export type Cell = string | null | undefined;

interface Column {
  label: string;
  type: CellType;
}

const EMPTY_CELL = '–';

const formatNumber = (value: string, minimumFractionDigits = 0, maximumFractionDigits = 2) =>
  Number(value).toLocaleString('en-US', { minimumFractionDigits, maximumFractionDigits });

const CELL_FORMATTERS: Record<CellType, (value: string) => string> = {
  text: (value) => value,
  number: formatNumber,
  money: formatMoney,
  percent: (value) => `${formatNumber(value)}%`,
  factor: (value) => formatNumber(value, 2, 4),
  date: (value) => formatDate(value),
  month: (value) => format(parseISO(value), 'MMM yyyy'),
};

export function formatCell(cell: Cell, type: CellType): string {
  return cell === null || cell === undefined ? EMPTY_CELL : CELL_FORMATTERS[type](cell);
}

/** Gives every amount cents when one has some, so that the digits of a table column line up. */
export function formatColumn(cells: Cell[], type: CellType): string[] {
  const hasCents = type === 'money' && cells.some((cell) => !Number.isInteger(Number(cell ?? 0)));
  return cells.map((cell) => (hasCents && cell ? formatCents(cell) : formatCell(cell, type)));
}

/** The short form, for a chart's axis. */
export function formatAxisValue(value: number, type: CellType): string {
  return type === 'money' ? formatCompactMoney(value) : formatCell(String(value), type);
}

export function isNumericType(type: CellType): boolean {
  return ['number', 'money', 'percent', 'factor'].includes(type);
}

/** The cells after a row's label and main value: "Summit ISO · Approved Dec 18". */
export function formatDetails(cells: Cell[], columns: Column[]): string {
  return columns
    .flatMap(({ label, type }, index) => {
      if (index < 2 || !cells[index]) return [];
      const text = formatCell(cells[index], type);
      return type === 'text' ? text : `${label} ${text}`;
    })
    .join(' · ');
}
