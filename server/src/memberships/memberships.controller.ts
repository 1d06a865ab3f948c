import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { InvitationsService } from './invitations.service.js';
import { MembersService } from './members.service.js';
import {
  type ClubInvitationInput,
  clubInvitationInputSchema,
  type MemberList,
  memberListSchema,
  type OfficerInvitationInput,
  officerInvitationInputSchema,
  type OwnInvitationList,
  ownInvitationListSchema,
  type RoleChange,
  roleChangeSchema,
} from './memberships.schemas.js';

@Controller()
export class MembershipsController {
  constructor(
    private readonly membersService: MembersService,
    private readonly invitationsService: InvitationsService,
  ) {}

  @Get('clubs/:id/members')
  @RespondsWith(memberListSchema)
  listClubMembers(@CurrentUserId() userId: string, @IdParam() clubId: string): Promise<MemberList> {
    return this.membersService.listClubMembers(userId, clubId);
  }

  @Post('clubs/:id/invitations')
  @RespondsWithNoContent()
  inviteClubMember(
    @CurrentUserId() userId: string,
    @IdParam() orgId: string,
    @Body({ schema: clubInvitationInputSchema }) input: ClubInvitationInput,
  ): Promise<void> {
    return this.invitationsService.inviteMember(userId, { ...input, orgId, orgType: 'club' });
  }

  @Get('federations/:id/officers')
  @RespondsWith(memberListSchema)
  listFederationOfficers(@CurrentUserId() userId: string, @IdParam() federationId: string): Promise<MemberList> {
    return this.membersService.listOfficers(userId, federationId);
  }

  @Post('federations/:id/invitations')
  @RespondsWithNoContent()
  inviteOfficer(
    @CurrentUserId() userId: string,
    @IdParam() orgId: string,
    @Body({ schema: officerInvitationInputSchema }) { email }: OfficerInvitationInput,
  ): Promise<void> {
    return this.invitationsService.inviteMember(userId, { email, role: 'officer', orgId, orgType: 'federation' });
  }

  @Patch('memberships/:id')
  @RespondsWithNoContent()
  changeMemberRole(
    @CurrentUserId() userId: string,
    @IdParam() membershipId: string,
    @Body({ schema: roleChangeSchema }) change: RoleChange,
  ): Promise<void> {
    return this.membersService.changeRole(userId, membershipId, change);
  }

  @Delete('memberships/:id')
  @RespondsWithNoContent()
  removeMembership(@CurrentUserId() userId: string, @IdParam() membershipId: string): Promise<void> {
    return this.membersService.removeMembership(userId, membershipId);
  }

  @Get('me/invitations')
  @RespondsWith(ownInvitationListSchema)
  listOwnInvitations(@CurrentUserId() userId: string): Promise<OwnInvitationList> {
    return this.invitationsService.listOwnInvitations(userId);
  }

  @Post('me/invitations/:id/accept')
  @RespondsWithNoContent()
  acceptInvitation(@CurrentUserId() userId: string, @IdParam() invitationId: string): Promise<void> {
    return this.invitationsService.acceptInvitation(userId, invitationId);
  }

  @Post('me/invitations/:id/decline')
  @RespondsWithNoContent()
  declineInvitation(@CurrentUserId() userId: string, @IdParam() invitationId: string): Promise<void> {
    return this.invitationsService.declineInvitation(userId, invitationId);
  }
}
