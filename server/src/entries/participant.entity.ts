import { Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Dog } from '../dogs/dog.entity.js';
import { Event } from '../events/event.entity.js';

/** One dog in one event: the fields that all its entries in that event share. */
@Entity('participants')
@Unique(['eventId', 'dogId'])
@Unique(['eventId', 'bib'])
@Index(['dogId'])
export class Participant extends IdentifiedEntity {
  @Column('uuid')
  eventId: string;

  @ManyToOne(() => Event, { nullable: false })
  event: Event;

  @Column('uuid')
  dogId: string;

  @ManyToOne(() => Dog, { nullable: false })
  dog: Dog;

  /** Assigned once, with the first start list that includes the dog. */
  @Column('integer', { nullable: true })
  bib: number | null;

  /** Who runs the dog, when that is not its owner. */
  @Column('text', { nullable: true })
  handlerName: string | null;

  @Column('text', { default: '' })
  note: string;

  @Column('boolean', { default: false })
  isInHeat: boolean;
}
