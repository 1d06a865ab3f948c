import { Column, Entity, Index, ManyToOne, Unique } from 'typeorm';
import { IdentifiedEntity } from '../database/identified-entity.js';
import { User } from '../users/user.entity.js';

@Entity('passkeys')
@Unique('passkeys_credential_id_key', ['credentialId'])
@Index(['userId'])
export class Passkey extends IdentifiedEntity {
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  /** The WebAuthn credential id, in base64url. */
  @Column('text')
  credentialId: string;

  @Column('bytea')
  publicKey: Buffer;

  @Column('bigint')
  signatureCounter: number;

  /** The device on which the passkey was created. */
  @Column('text')
  name: string;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  lastUsedAt: Date | null;
}
