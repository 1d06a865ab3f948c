import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { type HealthCheckResult, HealthCheckService, TypeOrmHealthIndicator } from '@nestjs/terminus';
import { Public } from '../auth/auth.decorators.js';

@ApiExcludeController()
@Controller('health')
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseIndicator: TypeOrmHealthIndicator,
  ) {}

  @Get('live')
  @Public()
  checkLiveness(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([]);
  }

  @Get('ready')
  @Public()
  checkReadiness(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([() => this.databaseIndicator.pingCheck('database')]);
  }
}
