import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { CONFIGURATION, type Configuration } from './configuration.js';

/** Provides, to every module, the dependencies that an entry point passes in. */
@Module({})
export class ConfigurationModule {
  static register(configuration: Configuration, clock: Clock): DynamicModule {
    return {
      module: ConfigurationModule,
      global: true,
      providers: [
        { provide: CONFIGURATION, useValue: configuration },
        { provide: Clock, useValue: clock },
      ],
      exports: [CONFIGURATION, Clock],
    };
  }
}
