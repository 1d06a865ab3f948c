import type { OpenAPIObject } from '@nestjs/swagger';

export interface ApiRoute {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Relative to `/api`, with `{name}` for each path parameter. */
  path: string;
}

export function listApiRoutes(document: OpenAPIObject): ApiRoute[] {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId }]) => ({
      operationId,
      method: method as ApiRoute['method'],
      path,
    })),
  );
}

export function formatPath({ path }: ApiRoute, params: Record<string, unknown> = {}): string {
  return path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(String(params[name])));
}
