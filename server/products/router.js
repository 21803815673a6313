import { Router } from 'express';

export function createProductRouter() {
  return Router();
}
