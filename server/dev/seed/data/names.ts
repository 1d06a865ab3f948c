import type { SizeCategory } from '../../../src/common/common.schemas.js';

export type DemoCountry = 'PT' | 'ES';

function splitNames(names: string): string[] {
  return names.split(/,\s+/);
}

export const GIVEN_NAMES: Record<DemoCountry, string[]> = {
  PT: splitNames(`Ana, André, Beatriz, Bruno, Carolina, Catarina, Diogo, Duarte, Filipa, Francisco, Gonçalo, Helena,
    Joana, João, Leonor, Luís, Madalena, Margarida, Mariana, Miguel, Nuno, Patrícia, Pedro, Raquel, Ricardo, Rita,
    Sara, Sérgio, Teresa, Tiago, Tomás, Vasco`),
  ES: splitNames(`Adrián, Ainhoa, Alba, Álvaro, Carmen, Daniel, Elena, Iker, Irene, Javier, Jordi, Laura, Lucía,
    Marcos, Marta, Nerea, Noelia, Óscar, Pablo, Paula, Raúl, Rocío, Sergio, Uxía`),
};

export const FAMILY_NAMES: Record<DemoCountry, string[]> = {
  PT: splitNames(`Almeida, Antunes, Araújo, Azevedo, Barbosa, Brandão, Cardoso, Coelho, Correia, Costa, Fonseca,
    Gonçalves, Guimarães, Lopes, Loureiro, Magalhães, Marques, Monteiro, Moreira, Neves, Nogueira, Oliveira, Pereira,
    Pinheiro, Ribeiro, Rocha, Sampaio, Simões, Sousa, Tavares, Teixeira, Vieira`),
  ES: splitNames(`Alonso, Blanco, Cabrera, Castillo, Domínguez, Etxeberria, Fernández, Ferrer, García, Gil, Ibáñez,
    Iglesias, Jiménez, López, Molina, Muñoz, Navarro, Núñez, Ortega, Puig, Romero, Ruiz, Serrano, Vázquez`),
};

export const DOG_NAMES = {
  F: splitNames(`Aika, Akira, Amora, Arya, Avelã, Bali, Bimba, Brisa, Bruma, Canela, Cereja, Chispa, Cleo, Cookie,
    Dama, Duna, Estrela, Fada, Flecha, Frida, Gaia, Ginja, Hera, Índia, Íris, Jazz, Juno, Kenya, Kiara, Kira, Lava,
    Leia, Lia, Lima, Lola, Lua, Luna, Maré, Maya, Mel, Menta, Mica, Mora, Nala, Neve, Nina, Noa, Nube, Nuca, Onda,
    Pipa, Pipoca, Pixie, Quinoa, Rumba, Runa, Safira, Salsa, Sasha, Selva, Skye, Tika, Trufa, Uva, Vega, Xana, Zara, Zoe`),
  M: splitNames(`Apolo, Argos, Átomo, Baco, Balú, Bart, Blitz, Bolt, Bongo, Bruno, Cacau, Caju, Chico, Cometa, Cosmo,
    Dante, Dash, Draco, Duque, Eco, Enzo, Fiel, Figo, Flash, Fogo, Gaspar, Gin, Hugo, Ícaro, Indy, Jet, Kai, Kiko,
    Koda, Loki, Lucky, Mambo, Max, Milo, Neo, Nico, Nilo, Odin, Oreo, Otto, Pancho, Pingo, Pirata, Pixel, Quim, Raio,
    Rayo, Rocky, Simba, Sirius, Tango, Tejo, Thor, Tofu, Trasto, Trovão, Turbo, Ulisses, Vento, Yoshi, Zeca, Zeus, Ziggy`),
};

interface SizeProfile {
  minHeightCm: number;
  maxHeightCm: number;
  breeds: string[];
}

export const SIZE_PROFILES: Record<SizeCategory, SizeProfile> = {
  S: {
    minHeightCm: 25,
    maxHeightCm: 34,
    breeds: splitNames('Jack Russell Terrier, Papillon, Podengo Português Pequeno, Shetland Sheepdog, Toy Poodle'),
  },
  M: {
    minHeightCm: 35,
    maxHeightCm: 42,
    breeds: splitNames('Shetland Sheepdog, Pyrenean Shepherd, Cocker Spaniel, Mudi, Bodeguero Andaluz, Beagle'),
  },
  I: {
    minHeightCm: 43,
    maxHeightCm: 47,
    breeds: splitNames('Border Collie, Australian Kelpie, Perro de Agua Español, Cão da Serra de Aires, Pumi'),
  },
  L: {
    minHeightCm: 48,
    maxHeightCm: 62,
    breeds: splitNames('Border Collie, Malinois, Australian Shepherd, Cão de Água Português, Gos d’Atura Català'),
  },
};

export const GUEST_JUDGE_NAMES = splitNames('Ana Vidal, Hugo Seabra, Montse Roca, Carlos Quintela, Sabine Keller');
