import type { Routes } from '../http/routes';
import { signInRoutes } from './sign-in-routes';

export const accountRoutes: Routes = async (app, context) => {
  for (const routes of [signInRoutes]) await routes(app, context);
};
