export * from '../../dev/memoryServer/builders';
export { createRefusal, HttpResponse } from '../../dev/memoryServer/http';
