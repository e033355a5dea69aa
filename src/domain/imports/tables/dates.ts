import { cellAt, refuseCell, type Row, type Table } from './table';
import { isIsoDate, toDay, type Day } from '../../calendar';
import { twoDigits } from '../../datetime';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const LAST_SHORT_YEAR_OF_THIS_CENTURY = 69;

const WEEKDAY_BEFORE = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME_AFTER =
  /(t|,? (at )?)\d\d?:\d\d[\d:.,]*( ?[ap]\.?m\.?)?( ?(z|utc|gmt))?( ?[+-][\d:]+)?$/;
const THREE_PARTS = /^(\d+|[a-z]+)[ ,./-]+(\d+|[a-z]+)[ ,./-]+(\d+)\.?$/;

/** A cell read with the day first, and with the month first. */
type BothWays = [Day | undefined, Day | undefined];

function dayFrom(year: string, month: string, dayOfMonth: string): Day | undefined {
  const century = year.length > 2 ? '' : +year > LAST_SHORT_YEAR_OF_THIS_CENTURY ? '19' : '20';
  const monthNumber =
    month.length < 3 ? +month : MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const date = `${century}${year}-${twoDigits(monthNumber)}-${twoDigits(+dayOfMonth)}`;
  return isIsoDate(date) ? toDay(date) : undefined;
}

export function readBothWays(text: string): BothWays {
  const bare = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_BEFORE, '')
    .replace(TIME_AFTER, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const [, first = '', second = '', third = ''] = THREE_PARTS.exec(bare) ?? [];
  const oneWay = (day: Day | undefined): BothWays => [day, day];
  if (/^\d{4}$/.test(first)) return oneWay(dayFrom(first, second, third));
  if (/[a-z]/.test(first)) return oneWay(dayFrom(third, first, second));
  if (/[a-z]/.test(second)) return oneWay(dayFrom(third, second, first));
  return [dayFrom(third, second, first), dayFrom(third, first, second)];
}

export interface DateColumn {
  /** One for each row. */
  days: Day[];
  /** The first cell that the two orders read differently, as this order reads it. */
  example?: { row: Row; text: string; day: Day };
}

/** One reading where the whole column settles the order of day and month, and two where it cannot. */
export type DateReader = (table: Table, column: number) => [DateColumn] | [DateColumn, DateColumn];

/** A reader remembers each date that it has seen, since every habit repeats the same ones. */
export function createDateReader(): DateReader {
  const seen = new Map<string, BothWays>();
  return (table, column) => {
    let orders = [0, 1];
    const cells = table.rows.map((row) => {
      const text = cellAt(row, column);
      let ways = seen.get(text);
      if (!ways) seen.set(text, (ways = readBothWays(text)));
      if (ways[0] === undefined || ways[1] === undefined) {
        orders = orders.filter((order) => ways[order] !== undefined);
        if (orders.length === 0)
          refuseCell(table, row, column, ways[0] === ways[1] ? 'date' : 'dateOrder');
      }
      return ways;
    });

    const disputed = orders.length > 1 ? cells.findIndex((ways) => ways[0] !== ways[1]) : -1;
    const row = table.rows[disputed];
    const readIn = (order = 0): DateColumn => {
      const days = cells.map((ways) => ways[order] as Day);
      return {
        days,
        example: row && { row, text: cellAt(row, column), day: days[disputed] as Day },
      };
    };
    return row ? [readIn(0), readIn(1)] : [readIn(orders[0])];
  };
}
