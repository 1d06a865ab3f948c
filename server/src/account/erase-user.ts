import { randomUUID } from 'node:crypto';
import { type EntityManager, In } from 'typeorm';
import { Session } from '../auth/session.entity.js';
import { SignInCode } from '../auth/sign-in-code.entity.js';
import { EventFollow } from '../catalogue/event-follow.entity.js';
import { Dog } from '../dogs/dog.entity.js';
import { eraseDogs } from '../dogs/erase-dogs.js';
import { Participant } from '../entries/participant.entity.js';
import { Membership } from '../memberships/membership.entity.js';
import { Notice } from '../notices/notice.entity.js';
import { PasskeyChallenge } from '../passkeys/passkey-challenge.entity.js';
import { Passkey } from '../passkeys/passkey.entity.js';
import { User } from '../users/user.entity.js';

const USER_OWNED_ENTITIES = [Session, Passkey, PasskeyChallenge, Membership, Notice, EventFollow];

/** Erases the personal data of a user and of their dogs. The `users` row remains, because results refer to it. */
export async function eraseUser(manager: EntityManager, userId: string, email: string, now: Date): Promise<void> {
  const dogs = await manager.find(Dog, { select: { id: true }, where: { ownerId: userId } });
  const dogIds = dogs.map((dog) => dog.id);
  await eraseDogs(manager, dogIds, now);
  await manager.update(Participant, { dogId: In(dogIds) }, { handlerName: null });

  for (const entity of USER_OWNED_ENTITIES) await manager.delete(entity, { userId });
  await manager.delete(Membership, { invitedEmail: email });
  await manager.delete(SignInCode, { email });
  await manager.update(User, userId, {
    authId: randomUUID(),
    name: null,
    email: null,
    country: null,
    mutedNoticeCategories: [],
    deletedAt: now,
  });
}
