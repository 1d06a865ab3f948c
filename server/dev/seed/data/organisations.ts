import type { Federation } from '../../../src/federations/federation.entity.js';
import type { RegionCode } from '../../../src/domain/regions.js';
import type { DemoCountry } from './names.js';

/** The federation of each country. Every organisation in the demo data is invented. */
export const FEDERATIONS: Record<DemoCountry, Omit<Federation, 'id' | 'country' | 'rulesRevision'>> = {
  PT: {
    name: 'Federação de Agility Lusitana',
    shortName: 'FAL',
    timeZone: 'Europe/Lisbon',
    licenseRegime: 'official',
    seasonStartMonth: 1,
    description:
      'Organiza o campeonato nacional de agility em três graus e quatro classes, e apura a seleção para as provas internacionais.',
    contact: 'secretaria@fal.example',
  },
  ES: {
    name: 'Liga Ibérica de Agility',
    shortName: 'LIA',
    timeZone: 'Europe/Madrid',
    licenseRegime: 'informative',
    seasonStartMonth: 9,
    description: 'Una liga abierta a todos los perros, con o sin pedigrí. La temporada va de septiembre a agosto.',
    contact: 'info@lia.example',
  },
};

interface ClubDefinition {
  name: string;
  country: DemoCountry;
  region: RegionCode;
  venue: string;
  isAffiliationPending?: boolean;
  /** Replaces the country's default description. */
  description?: string;
}

const CLUB_DEFINITIONS = {
  douro: { name: 'Clube Canino do Douro', country: 'PT', region: 'PT-13', venue: 'Parque Oriental, Porto' },
  tejo: { name: 'Agility Clube do Tejo', country: 'PT', region: 'PT-11', venue: 'Quinta das Conchas, Lisboa' },
  minho: { name: 'Patas do Minho', country: 'PT', region: 'PT-03', venue: 'Parque da Rodovia, Braga' },
  mondego: { name: 'Cães do Mondego', country: 'PT', region: 'PT-06', venue: 'Parque Verde, Coimbra' },
  algarve: { name: 'Algarve Dog Sport', country: 'PT', region: 'PT-08', venue: 'Parque das Cidades, Loulé' },
  azores: { name: 'Agility Atlântico', country: 'PT', region: 'PT-20', venue: 'Parque Urbano, Ponta Delgada' },
  sado: {
    name: 'Saltos do Sado',
    country: 'PT',
    region: 'PT-15',
    venue: 'Setúbal',
    description: 'Somos 24 condutores de Setúbal e Palmela e queremos organizar a primeira prova na primavera.',
    isAffiliationPending: true,
  },
  estrela: {
    name: 'Matilha da Estrela',
    country: 'PT',
    region: 'PT-09',
    venue: 'Guarda',
    description: 'Escola canina com pista coberta na Guarda, a competir há duas épocas.',
    isAffiliationPending: true,
  },
  galicia: { name: 'Club Agility Rías Baixas', country: 'ES', region: 'ES-GA', venue: 'Recinto Ferial, Pontevedra' },
  madrid: { name: 'Agility Sierra Norte', country: 'ES', region: 'ES-MD', venue: 'Dehesa de Navalvillar, Colmenar' },
  asturias: { name: 'Club Canino Costa Verde', country: 'ES', region: 'ES-AS', venue: 'Las Mestas, Gijón' },
  andalusia: { name: 'Huellas del Sur', country: 'ES', region: 'ES-AN', venue: 'Parque del Alamillo, Sevilla' },
} satisfies Record<string, ClubDefinition>;

export type ClubKey = keyof typeof CLUB_DEFINITIONS;
export const CLUBS: Record<ClubKey, ClubDefinition> = CLUB_DEFINITIONS;

export const CLUB_DESCRIPTIONS: Record<DemoCountry, string> = {
  PT: 'Treinamos agility da iniciação ao grau 3, em pista de relva com iluminação. Os treinos de sábado de manhã são abertos a novos sócios.',
  ES: 'Entrenamos agility desde iniciación hasta grado 3, en pista de césped con iluminación. Los sábados por la mañana puedes venir a probar.',
};
