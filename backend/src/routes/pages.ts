import { Router, urlencoded } from 'express';
import type { ServerContext } from '../context';
import { showDeleteAccountPage, submitDeleteAccountPage } from '../pages/deleteAccountPage';
import { showPrivacyPage } from '../pages/privacyPage';
import { showResetPasswordPage, submitResetPasswordPage } from '../pages/resetPasswordPage';

export function createPagesRouter(context: ServerContext): Router {
  return Router()
    .get('/privacy', showPrivacyPage)
    .get('/reset-password', (request, response) => showResetPasswordPage(context, request, response))
    .post('/reset-password', urlencoded(), (request, response) => submitResetPasswordPage(context, request, response))
    .get('/delete-account', showDeleteAccountPage)
    .post('/delete-account', urlencoded(), (request, response) => submitDeleteAccountPage(context, request, response));
}
