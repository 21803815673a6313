import { Router } from 'express';

export function createCertificateRouter() {
  return Router();
}
