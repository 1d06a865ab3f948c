import { LIMITS } from '@domain/limits';
import { normalizeLine, normalizeLongText } from '@domain/user-text';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { parseQuantity } from '@/lib/parse-decimal';

/** The spellings that a field accepts after its number. */
const UNIT_SPELLINGS = {
  cm: ['cm'],
  m: ['m', 'metres', 'meters', 'metros'],
  s: ['s', 'sec', 'seconds', 'seg', 'segundos'],
  'm/s': ['m/s'],
};

const MAX_FRACTION_DIGITS = 2;

interface FieldRule {
  validate: (value: unknown) => string | true;
}

interface NumberOptions {
  min: number;
  max: number;
  unit?: keyof typeof UNIT_SPELLINGS;
  isInteger?: boolean;
  isOptional?: boolean;
}

interface FieldRules {
  /** Any non-empty value: text, a choice or a list. */
  required: FieldRule;
  name: FieldRule;
  optionalName: FieldRule;
  longText: FieldRule;
  optionalLongText: FieldRule;
  /** Text that `parseDecimal` can read. */
  number: (options: NumberOptions) => FieldRule;
}

/** Returns translated react-hook-form rules that use the server's limits. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const format = useFormat();

  function createTextRule(normalize: (text: string) => string, maxLength: number, isOptional: boolean): FieldRule {
    return {
      validate(value) {
        const text = normalize(String(value ?? ''));
        if (text === '') return isOptional || t('problems.FIELD_REQUIRED');
        return text.length <= maxLength || t('problems.TEXT_TOO_LONG', { limit: maxLength });
      },
    };
  }

  function createNumberRule({ min, max, unit, isInteger = false, isOptional = false }: NumberOptions): FieldRule {
    const acceptedUnits = ['', ...(unit ? UNIT_SPELLINGS[unit] : [])];
    return {
      validate(value) {
        const text = normalizeLine(String(value ?? ''));
        if (text === '') return isOptional || t('problems.FIELD_REQUIRED');
        const quantity = parseQuantity(text);
        if (!quantity || !acceptedUnits.includes(quantity.unit)) {
          return unit ? t('common.validation.numberInUnit', { unit }) : t('common.validation.number');
        }
        // "1,000" and "1.000" are either one or a thousand.
        if (quantity.fractionDigitCount > MAX_FRACTION_DIGITS) return t('common.validation.fractionDigits');
        const number = quantity.value;
        if (isInteger && !Number.isInteger(number)) return t('common.validation.integer');
        if (number < min) return t('problems.NUMBER_TOO_SMALL', { limit: format.number(min) });
        return number <= max || t('problems.NUMBER_TOO_LARGE', { limit: format.number(max) });
      },
    };
  }

  return {
    required: createTextRule(normalizeLine, Infinity, false),
    name: createTextRule(normalizeLine, LIMITS.nameLength, false),
    optionalName: createTextRule(normalizeLine, LIMITS.nameLength, true),
    longText: createTextRule(normalizeLongText, LIMITS.longTextLength, false),
    optionalLongText: createTextRule(normalizeLongText, LIMITS.longTextLength, true),
    number: createNumberRule,
  };
}
