import { format as formatWithPattern } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { roundHalfUp } from '../money';
import {
  UNIT_NAMES,
  UNIT_PLURALS,
  type Language,
  type Unit,
  type UnitSystem,
} from '../vocabulary';
import { UnitConverter } from './conversion';

const NUMBER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const DATE_LOCALES = { en: enGB, fr };
const DATE_PATTERNS = {
  day: 'd MMM',
  month: 'MMMM yyyy',
  short: 'd MMM yyyy',
  full: 'd MMMM yyyy',
};
/** Enough for a converted figure to multiply out. */
const FINE_DECIMALS = 4;
const NO_BREAK_SPACE = '\u00a0';

/** Writes stored values in the user's language and units, for screens and exports alike. */
export class Formatter {
  readonly convert: UnitConverter;
  private readonly cents: Intl.NumberFormat;
  private readonly wholeEuros: Intl.NumberFormat;
  private readonly rates: Intl.NumberFormat;
  private readonly decimals: Intl.NumberFormat;
  private readonly fineEuros: Intl.NumberFormat;
  private readonly fineDecimals: Intl.NumberFormat;
  private readonly percents: Intl.NumberFormat;

  constructor(
    readonly language: Language,
    readonly unitSystem: UnitSystem = 'metric',
  ) {
    const locale = NUMBER_LOCALES[language];
    const euros = { style: 'currency', currency: 'EUR' } as const;
    this.convert = new UnitConverter(unitSystem);
    this.cents = new Intl.NumberFormat(locale, euros);
    this.wholeEuros = new Intl.NumberFormat(locale, {
      ...euros,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    this.rates = new Intl.NumberFormat(locale, {
      ...euros,
      maximumFractionDigits: this.shownDecimals,
    });
    this.decimals = new Intl.NumberFormat(locale, {
      maximumFractionDigits: this.shownDecimals,
    });
    this.fineEuros = new Intl.NumberFormat(locale, {
      ...euros,
      maximumFractionDigits: FINE_DECIMALS,
    });
    this.fineDecimals = new Intl.NumberFormat(locale, {
      maximumFractionDigits: FINE_DECIMALS,
    });
    this.percents = new Intl.NumberFormat(locale, {
      style: 'percent',
      maximumFractionDigits: 1,
    });
  }

  /** €1,440.00 */
  money(amount: number): string {
    return this.cents.format(amount);
  }

  /** €1,440 */
  roundMoney(amount: number): string {
    // Left to itself, an iPhone rounds a half to the even number.
    return this.wholeEuros.format(roundHalfUp(amount, 0));
  }

  number(value: number): string {
    return this.decimals.format(value);
  }

  /** 0.1 is 10%. */
  percent(ratio: number): string {
    return this.percents.format(ratio);
  }

  unit(unit: Unit): string {
    return UNIT_NAMES[this.unitSystem][unit][this.language];
  }

  /** 18 m² */
  quantity(stored: number, unit: Unit): string {
    const shown = this.convert.shownQuantity(stored, unit);
    return this.number(shown) + NO_BREAK_SPACE + this.unitFor(shown, unit);
  }

  /** 0.164 ft³, for one `perUnit` as the user sees it. */
  quantityPer(stored: number, unit: Unit, perUnit: Unit): string {
    const shown = this.convert.shownQuantity(
      this.convert.storedQuantity(stored, perUnit),
      unit,
    );
    return (
      this.fineDecimals.format(shown) +
      NO_BREAK_SPACE +
      this.unitFor(shown, unit)
    );
  }

  /** A surface that is empty or 0 is not known, and is not shown. */
  surface(storedM2: number | undefined): string | undefined {
    return storedM2 ? this.quantity(storedM2, 'm2') : undefined;
  }

  /** €80.00, for one of the unit that the user sees. */
  unitPrice(stored: number, unit: Unit): string {
    return this.rates.format(this.convert.shownPrice(stored, unit));
  }

  /** €1.2774, for a price that stands between its quantity and its total. */
  fineUnitPrice(stored: number, unit: Unit): string {
    return this.fineEuros.format(this.convert.shownPrice(stored, unit));
  }

  /** €80.00 / m² */
  pricePerUnit(stored: number, unit: Unit): string {
    return `${this.unitPrice(stored, unit)} / ${this.unit(unit)}`;
  }

  /** A number as a field starts with it, which `parseTypedNumber` reads back. */
  forInput(shown: number | undefined): string {
    if (shown === undefined) {
      return '';
    }
    const text = String(roundHalfUp(shown, this.shownDecimals));
    // Exactly three decimals could be taken for thousands.
    const unambiguous = /\.\d{3}$/.test(text) ? `${text}0` : text;
    return this.language === 'fr' ? unambiguous.replace('.', ',') : unambiguous;
  }

  date(isoDate: string, style: keyof typeof DATE_PATTERNS = 'full'): string {
    return formatWithPattern(parseISO(isoDate), DATE_PATTERNS[style], {
      locale: DATE_LOCALES[this.language],
    });
  }

  private unitFor(count: number, unit: Unit): string {
    const plural = count > 1 ? UNIT_PLURALS[unit]?.[this.language] : undefined;
    return plural ?? this.unit(unit);
  }

  /** Metric figures show as they were typed. Converted ones never end, so they are cut short. */
  private get shownDecimals(): number {
    return this.unitSystem === 'metric' ? 3 : 2;
  }
}
