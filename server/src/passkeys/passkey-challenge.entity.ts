import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('passkey_challenges')
@Index(['expiresAt'])
export class PasskeyChallenge {
  @PrimaryColumn('text')
  challenge: string;

  /** The user who is adding a passkey. Null for a sign-in. */
  @Column('uuid', { nullable: true })
  userId: string | null;

  @Column('timestamptz')
  expiresAt: Date;
}
