import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Federation } from '../federations/federation.entity.js';
import { FederationsService } from '../federations/federations.service.js';
import { getTranslator } from '../i18n/translator.js';
import { InvitationsService } from '../memberships/invitations.service.js';
import type { Command, CommandOptions } from './parse-command.js';

async function createFederation(
  application: INestApplicationContext,
  options: CommandOptions<'create-federation'>,
): Promise<string> {
  const federation = await application.get(FederationsService).createFederation(
    {
      name: options.name,
      shortName: options['short-name'],
      country: options.country,
      timeZone: options['time-zone'],
      licenseRegime: options.regime,
      seasonStartMonth: options['season-start-month'],
    },
    getTranslator(options.language)('organisations.defaultModelName'),
  );
  return federation.id;
}

function inviteOfficer(
  application: INestApplicationContext,
  { federation: orgId, email, language }: CommandOptions<'invite-officer'>,
): Promise<string> {
  return application.get(DataSource).transaction(async (manager) => {
    const federation = await manager.findOneBy(Federation, { id: orgId });
    if (!federation) throw new Error(`--federation: no federation has the id ${orgId}.`);
    await application
      .get(InvitationsService)
      .createInvitation(manager, { orgId, orgType: 'federation', role: 'officer', email }, language);
    return `Invited ${email} as an officer of ${federation.name}.`;
  });
}

/** Runs `command` and returns the line to print. */
export function runCommand(application: INestApplicationContext, command: Command): Promise<string> {
  return command.name === 'create-federation'
    ? createFederation(application, command.options)
    : inviteOfficer(application, command.options);
}
