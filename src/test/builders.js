export * from '../../dev/memoryServer/builders';
export { createErrorResponse, HttpResponse } from '../../dev/memoryServer/http';
