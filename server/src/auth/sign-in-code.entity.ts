import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryColumn('text')
  email: string;

  @Column('text')
  codeHash: string;

  @Column('timestamptz')
  expiresAt: Date;

  @Column('integer')
  failedAttemptCount: number;
}
