import { Body, Controller, Delete, Get, HttpStatus, Patch, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { IdParam, RespondsWith, RespondsWithNoContent } from '../common/route.decorators.js';
import { DogDeletionService } from './dog-deletion.service.js';
import {
  type DogChanges,
  dogChangesSchema,
  type NewDog,
  newDogSchema,
  type OwnDog,
  type OwnDogList,
  ownDogListSchema,
  ownDogSchema,
} from './dogs.schemas.js';
import { DogsService } from './dogs.service.js';
import { AcceptsPhotoUpload, UploadedPhoto } from './photo-upload.js';

@Controller('dogs')
export class DogsController {
  constructor(
    private readonly dogsService: DogsService,
    private readonly dogDeletionService: DogDeletionService,
  ) {}

  @Get()
  @RespondsWith(ownDogListSchema)
  listDogs(@CurrentUserId() userId: string): Promise<OwnDogList> {
    return this.dogsService.listDogs(userId);
  }

  @Post()
  @AcceptsPhotoUpload()
  @RespondsWith(ownDogSchema, HttpStatus.CREATED)
  createDog(
    @CurrentUserId() userId: string,
    @Body({ schema: newDogSchema }) newDog: NewDog,
    @UploadedPhoto() photo?: Buffer,
  ): Promise<OwnDog> {
    return this.dogsService.createDog(userId, newDog, photo);
  }

  @Get(':id')
  @RespondsWith(ownDogSchema)
  getDog(@CurrentUserId() userId: string, @IdParam() dogId: string): Promise<OwnDog> {
    return this.dogsService.getDog(userId, dogId);
  }

  @Patch(':id')
  @AcceptsPhotoUpload()
  @RespondsWith(ownDogSchema)
  updateDog(
    @CurrentUserId() userId: string,
    @IdParam() dogId: string,
    @Body({ schema: dogChangesSchema }) changes: DogChanges,
    @UploadedPhoto() photo?: Buffer,
  ): Promise<OwnDog> {
    return this.dogsService.updateDog(userId, dogId, changes, photo);
  }

  @Delete(':id')
  @RespondsWithNoContent()
  deleteDog(@CurrentUserId() userId: string, @IdParam() dogId: string): Promise<void> {
    return this.dogDeletionService.deleteDog(userId, dogId);
  }
}
