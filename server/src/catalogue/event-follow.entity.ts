import { Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Event } from '../events/event.entity.js';
import { User } from '../users/user.entity.js';

@Entity('event_follows')
@Unique(['userId', 'eventId'])
@Index(['eventId'])
export class EventFollow extends IdentifiedEntity {
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('uuid')
  eventId: string;

  @ManyToOne(() => Event, { nullable: false, onDelete: 'CASCADE' })
  event: Event;
}
