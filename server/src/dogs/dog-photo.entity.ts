import { Column, Entity, Index, ManyToOne } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { Dog } from './dog.entity.js';

@Entity('dog_photos')
@Index(['dogId'])
export class DogPhoto extends IdentifiedEntity {
  @Column('uuid')
  dogId: string;

  @ManyToOne(() => Dog, { nullable: false })
  dog: Dog;

  @Column('bytea')
  jpegData: Buffer;
}
