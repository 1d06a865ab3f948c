import { subDays } from 'date-fns';
import { User } from '../../src/users/user.entity.js';
import { type DemoCountry, FAMILY_NAMES, GIVEN_NAMES } from './data/names.js';
import type { SeedContext } from './seed-context.js';

export type DemoAccounts = Record<'handler' | 'admin' | 'staff' | 'judge' | 'officer' | 'everyone', User>;

const ACCOUNT_AGE_DAYS = 800;

function addUser(context: SeedContext, values: Partial<User>): User {
  return context.addRecord(User, { createdAt: subDays(context.now, ACCOUNT_AGE_DAYS), ...values });
}

export function seedDemoAccounts(context: SeedContext): DemoAccounts {
  const addAccount = (localPart: string, name: string): User =>
    addUser(context, { email: `${localPart}@salto.example`, name, language: 'en', country: 'PT' });
  return {
    handler: addAccount('handler', 'Inês Carvalho'),
    admin: addAccount('admin', 'Marta Figueiredo'),
    staff: addAccount('staff', 'Paulo Rebelo'),
    judge: addAccount('judge', 'Rui Matos'),
    officer: addAccount('officer', 'Isabel Amaral'),
    everyone: addAccount('everyone', 'Sofia Baptista'),
  };
}

export function createPersonName({ random }: SeedContext, country: DemoCountry): string {
  return `${random.pickItem(GIVEN_NAMES[country])} ${random.pickItem(FAMILY_NAMES[country])}`;
}

export function seedRandomUser(context: SeedContext, country: DemoCountry): User {
  const name = createPersonName(context, country);
  const asciiName = name.normalize('NFD').replace(/\p{M}/gu, '').replace(' ', '.').toLowerCase();
  const email = `${asciiName}${context.random.nextInteger(1000, 9999)}@mail.example`;
  return addUser(context, { email, name, country, language: country === 'PT' ? 'pt' : 'es' });
}
