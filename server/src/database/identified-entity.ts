import { PrimaryGeneratedColumn } from 'typeorm';

export abstract class IdentifiedEntity {
  @PrimaryGeneratedColumn('uuid')
  id: string;
}
