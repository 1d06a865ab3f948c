import { Body, Controller, Get, HttpStatus, Post, Put } from '@nestjs/common';
import { CurrentUserId, Public } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith } from '../common/route.decorators.js';
import {
  type ClubInput,
  clubInputSchema,
  type ClubProfile,
  clubProfileSchema,
  type ClubUpdate,
  clubUpdateSchema,
  type ClubWorkspace,
  clubWorkspaceSchema,
} from './clubs.schemas.js';
import { ClubsService } from './clubs.service.js';

@Controller('clubs')
export class ClubsController {
  constructor(private readonly clubsService: ClubsService) {}

  @Post()
  @RespondsWith(clubProfileSchema, HttpStatus.CREATED)
  createClub(
    @CurrentUserId() userId: string,
    @Body({ schema: clubInputSchema }) input: ClubInput,
  ): Promise<ClubProfile> {
    return this.clubsService.createClub(userId, input);
  }

  @Get(':id')
  @Public()
  @RespondsWith(clubProfileSchema)
  getClub(@IdParam() clubId: string): Promise<ClubProfile> {
    return this.clubsService.getClub(clubId);
  }

  @Get(':id/workspace')
  @RespondsWith(clubWorkspaceSchema)
  getClubWorkspace(@CurrentUserId() userId: string, @IdParam() clubId: string): Promise<ClubWorkspace> {
    return this.clubsService.getWorkspace(userId, clubId);
  }

  @Put(':id')
  @RespondsWith(clubProfileSchema)
  updateClub(
    @CurrentUserId() userId: string,
    @IdParam() clubId: string,
    @Body({ schema: clubUpdateSchema }) update: ClubUpdate,
  ): Promise<ClubProfile> {
    return this.clubsService.updateClub(userId, clubId, update);
  }
}
