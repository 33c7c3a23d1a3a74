import { add } from 'date-fns/add';
import { formatMomentPattern } from './momentPattern';

const DATE_PATTERN = 'YYYY-MM-DD';
const TIME_PATTERN = 'HH:mm';
/** `{{name}}`, with an optional offset such as `+1d` and an optional `:pattern`. */
const VARIABLE_PATTERN =
  /{{ *(title|date|time|yesterday|tomorrow) *(?:([+-]\d{1,4})([ymwdh]) *)?(?::([^{}\n]+))?}}/gi;

/** Moment's units, in which `M` is months and `m` is minutes. */
const DURATION_KEYS: Record<string, string> = {
  y: 'years',
  M: 'months',
  w: 'weeks',
  d: 'days',
  h: 'hours',
  m: 'minutes',
};
const DAY_OFFSETS: Record<string, number> = { yesterday: -1, tomorrow: 1 };

/** Only the Templater plugin can run such a script, and only inside Obsidian. */
export function hasTemplaterScript(template: string): boolean {
  return template.includes('<%');
}

/** Expands the variables of Obsidian's daily-note templates. */
export function expandTemplate(
  template: string,
  note: { title: string; date: Date },
): string {
  return template.replace(
    VARIABLE_PATTERN,
    (
      _,
      typedName: string,
      amount?: string,
      unit?: string,
      pattern?: string,
    ) => {
      const name = typedName.toLowerCase();
      if (name === 'title') return note.title;
      let date = add(note.date, { days: DAY_OFFSETS[name] });
      const key =
        unit && DURATION_KEYS[unit === 'M' ? unit : unit.toLowerCase()];
      if (key) date = add(date, { [key]: Number(amount) });
      const defaultPattern = name === 'time' ? TIME_PATTERN : DATE_PATTERN;
      return formatMomentPattern(pattern?.trim() || defaultPattern, date);
    },
  );
}
