import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators.js';
import { IdParam } from '../common/route.decorators.js';
import { DogsService } from './dogs.service.js';

@Controller('photos')
export class PhotosController {
  constructor(private readonly dogsService: DogsService) {}

  /** Public because an image element sends no bearer token; the random id is the credential. */
  @Get(':id')
  @Public()
  @Header('Cache-Control', 'private, max-age=31536000, immutable')
  @ApiOkResponse({ content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } })
  async getPhoto(@IdParam() photoId: string): Promise<StreamableFile> {
    return new StreamableFile(await this.dogsService.getPhotoData(photoId), { type: 'image/jpeg' });
  }
}
