import type { RegionCode } from '../../../src/domain/regions.js';
import type { DemoCountry } from './names.js';
import type { ClubKey } from './organisations.js';

/** `closed` has no start lists yet; `listed` has published ones. */
export type EventStage = 'draft' | 'open' | 'closed' | 'listed' | 'running' | 'finished' | 'cancelled';

export interface EventDefinition {
  title: string;
  club: ClubKey;
  stage: EventStage;
  /** -1 is the last complete weekend, 0 is today, and 1 is the first weekend at least three days away. */
  week: number;
  dogCount: number;
  isSingleDay?: boolean;
  /** Whether the demo handler's dogs are entered, where they are eligible. */
  hasDemoDogs?: boolean;
  /** Excludes level 1. */
  isAdvanced?: boolean;
  entryLimit?: number;
  /** Days from today to the closing date. By default, entries close six days before the event. */
  entryCloseDayOffset?: number;
  /** Replaces the club's own region and venue. */
  location?: { region: RegionCode; venue: string };
  sanctionRevocationReason?: string;
}

// prettier-ignore
export const EVENTS: EventDefinition[] = [
  { title: 'Troféu Ribeira', club: 'douro', stage: 'finished', week: -22, dogCount: 70, hasDemoDogs: true },
  { title: 'Prova da Ria Formosa', club: 'algarve', stage: 'finished', week: -19, dogCount: 50, isSingleDay: true },
  { title: 'Taça Bracara', club: 'minho', stage: 'finished', week: -16, dogCount: 70, hasDemoDogs: true },
  { title: 'Trofeo Giralda', club: 'andalusia', stage: 'finished', week: -15, dogCount: 55 },
  { title: 'Open das Sete Colinas', club: 'tejo', stage: 'finished', week: -13, dogCount: 80, hasDemoDogs: true },
  { title: 'Copa del Cantábrico', club: 'asturias', stage: 'finished', week: -12, dogCount: 55, isSingleDay: true },
  { title: 'Prova das Lagoas', club: 'azores', stage: 'finished', week: -11, dogCount: 40, isSingleDay: true, sanctionRevocationReason: 'O piso não cumpria o regulamento de segurança.' },
  { title: 'Troféu Pedro e Inês', club: 'mondego', stage: 'finished', week: -9, dogCount: 70, hasDemoDogs: true },
  { title: 'Open Illas Cíes', club: 'galicia', stage: 'finished', week: -8, dogCount: 60, hasDemoDogs: true },
  { title: 'Prova do Bom Jesus', club: 'minho', stage: 'cancelled', week: -7, dogCount: 30, isSingleDay: true },
  { title: 'Grande Prémio Invicta', club: 'douro', stage: 'finished', week: -5, dogCount: 90, hasDemoDogs: true },
  { title: 'Trofeo La Pedriza', club: 'madrid', stage: 'finished', week: -4, dogCount: 65 },
  { title: 'Taça de Belém', club: 'tejo', stage: 'finished', week: -2, dogCount: 120, hasDemoDogs: true },
  { title: 'Troféu da Foz', club: 'douro', stage: 'finished', week: -1, dogCount: 130, hasDemoDogs: true },
  { title: 'Copa Guadalquivir', club: 'andalusia', stage: 'finished', week: -1, dogCount: 70, isSingleDay: true },
  { title: 'Taça Cidade do Porto', club: 'douro', stage: 'running', week: 0, dogCount: 170, isSingleDay: true, hasDemoDogs: true },
  { title: 'Prova dos Rabelos', club: 'douro', stage: 'closed', week: 1, dogCount: 110, isSingleDay: true, hasDemoDogs: true },
  { title: 'Open de Guadarrama', club: 'madrid', stage: 'listed', week: 1, dogCount: 70 },
  { title: 'Trofeo Costa Verde', club: 'asturias', stage: 'open', week: 2, dogCount: 60, entryLimit: 12 },
  { title: 'Open do Douro', club: 'douro', stage: 'open', week: 3, dogCount: 120, entryLimit: 13, entryCloseDayOffset: 2 },
  { title: 'Prova da Póvoa', club: 'minho', stage: 'open', week: 3, dogCount: 0, isSingleDay: true, location: { region: 'PT-13', venue: 'Parque da Cidade, Póvoa de Varzim' } },
  { title: 'Trofeo Rías Baixas', club: 'galicia', stage: 'open', week: 4, dogCount: 55, isAdvanced: true, hasDemoDogs: true },
  { title: 'Prova de Sagres', club: 'algarve', stage: 'cancelled', week: 4, dogCount: 35 },
  { title: 'Taça do Tejo', club: 'tejo', stage: 'open', week: 5, dogCount: 110, isSingleDay: true, entryLimit: 6, hasDemoDogs: true },
  { title: 'Copa de Triana', club: 'andalusia', stage: 'open', week: 6, dogCount: 35 },
  { title: 'Troféu do Choupal', club: 'mondego', stage: 'open', week: 6, dogCount: 50 },
  { title: 'Open do Gerês', club: 'minho', stage: 'open', week: 7, dogCount: 40 },
  { title: 'Trofeo Picos de Europa', club: 'asturias', stage: 'open', week: 8, dogCount: 25, isSingleDay: true },
  { title: 'Open dos Açores', club: 'azores', stage: 'open', week: 8, dogCount: 25 },
  { title: 'Masters do Algarve', club: 'algarve', stage: 'open', week: 9, dogCount: 30, isAdvanced: true },
  { title: 'Gran Premio de Madrid', club: 'madrid', stage: 'open', week: 10, dogCount: 25, entryLimit: 30 },
  { title: 'Prova das Caves', club: 'douro', stage: 'open', week: 10, dogCount: 20, isSingleDay: true },
  { title: 'Troféu de Monsanto', club: 'tejo', stage: 'open', week: 11, dogCount: 18 },
  { title: 'Copa Camino de Santiago', club: 'galicia', stage: 'open', week: 12, dogCount: 12 },
  { title: 'Taça de Conímbriga', club: 'mondego', stage: 'open', week: 13, dogCount: 12, isSingleDay: true },
  { title: 'Open de Doñana', club: 'andalusia', stage: 'open', week: 14, dogCount: 8 },
  { title: 'Troféu das Pontes', club: 'douro', stage: 'draft', week: 15, dogCount: 0 },
  { title: 'Prova do Sameiro', club: 'minho', stage: 'open', week: 16, dogCount: 6, isSingleDay: true },
  { title: 'Trofeo de la Sidra', club: 'asturias', stage: 'open', week: 17, dogCount: 4 },
  { title: 'Taça das Falésias', club: 'algarve', stage: 'open', week: 18, dogCount: 0 },
  { title: 'Masters de la Sierra', club: 'madrid', stage: 'open', week: 19, dogCount: 0, isAdvanced: true },
  { title: 'Troféu das Furnas', club: 'azores', stage: 'open', week: 20, dogCount: 0, isSingleDay: true },
  { title: 'Open da Costa da Morte', club: 'galicia', stage: 'open', week: 22, dogCount: 0 },
  { title: 'Campeonato Nacional de Agility', club: 'tejo', stage: 'open', week: 24, dogCount: 0, isAdvanced: true },
];

interface EventTexts {
  description: string;
  cancellationReason: string;
  rejectionReason: string;
  entryNotes: string[];
}

export const EVENT_TEXTS: Record<DemoCountry, EventTexts> = {
  PT: {
    description:
      'Duas pistas de relva natural, com cronometragem eletrónica e contactos em borracha. O secretariado e o controlo veterinário abrem às 8h00: traga o boletim de vacinas.\n\nHá estacionamento gratuito, zona para tendas e bar no recinto.',
    cancellationReason: 'O recinto ficou alagado e não há condições de segurança para os cães.',
    rejectionReason: 'Não recebemos o comprovativo de pagamento.',
    entryNotes: ['Só consigo chegar depois das 10h00.', 'Posso ajudar como comissário de pista.'],
  },
  ES: {
    description:
      'Dos pistas de césped artificial, con cronometraje electrónico y zonas de contacto de caucho. La secretaría y el control veterinario abren a las 8:00: trae la cartilla de vacunación.\n\nHay aparcamiento gratuito, zona de carpas y cafetería en el recinto.',
    cancellationReason: 'El recinto se ha inundado y no es seguro para los perros.',
    rejectionReason: 'No hemos recibido el justificante de pago.',
    entryNotes: ['Llegaré después de las 10:00.', 'Puedo ayudar como comisario de pista.'],
  },
};
