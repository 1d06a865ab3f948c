import { LIMITS } from '@domain/limits';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { parseDecimal } from '@/lib/parse-decimal';

interface FieldRule {
  validate: (value: unknown) => string | true;
}

interface NumberOptions {
  min: number;
  max: number;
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

function toText(value: unknown): string {
  return String(value ?? '').trim();
}

/** Returns translated react-hook-form rules that use the server's limits. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const format = useFormat();

  function createTextRule(maxLength: number, isOptional: boolean): FieldRule {
    return {
      validate(value) {
        if (toText(value) === '') return isOptional || t('problems.FIELD_REQUIRED');
        return toText(value).length <= maxLength || t('problems.TEXT_TOO_LONG', { limit: maxLength });
      },
    };
  }

  function createNumberRule({ min, max, isInteger = false, isOptional = false }: NumberOptions): FieldRule {
    return {
      validate(value) {
        if (toText(value) === '') return isOptional || t('problems.FIELD_REQUIRED');
        const number = parseDecimal(toText(value));
        if (number === null) return t('common.validation.number');
        if (isInteger && !Number.isInteger(number)) return t('common.validation.integer');
        if (number < min) return t('problems.NUMBER_TOO_SMALL', { limit: format.number(min) });
        return number <= max || t('problems.NUMBER_TOO_LARGE', { limit: format.number(max) });
      },
    };
  }

  return {
    required: createTextRule(Infinity, false),
    name: createTextRule(LIMITS.nameLength, false),
    optionalName: createTextRule(LIMITS.nameLength, true),
    longText: createTextRule(LIMITS.longTextLength, false),
    optionalLongText: createTextRule(LIMITS.longTextLength, true),
    number: createNumberRule,
  };
}
