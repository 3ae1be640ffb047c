import * as z from 'zod';
import { route } from '../contract';
import { accountStatus, emailLinkInput, linkSent, oauthClient, oauthInput, passwordChange, session, signInInput, signInMethods, signUpInput, user } from './schemas';

export const accountRoutes = {
  signUp: route({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'anyone',
    body: signUpInput,
    response: session,
    status: 201,
  }),
  signIn: route({
    method: 'post',
    path: '/auth/password',
    summary: 'Sign in with a password',
    access: 'anyone',
    body: signInInput,
    response: session,
  }),
  methods: route({
    method: 'get',
    path: '/auth/methods',
    summary: 'The ways to sign in that this server offers besides a password',
    access: 'anyone',
    response: signInMethods,
  }),
  emailLink: route({
    method: 'post',
    path: '/auth/email-link',
    summary: 'With `email`, send a sign-in link. With its `code`, sign in',
    access: 'anyone',
    body: emailLinkInput,
    response: z.union([session, linkSent]),
  }),
  oauthClient: route({
    method: 'get',
    path: '/auth/oauth',
    summary: 'Where to send the diver for an authorization code, with PKCE',
    access: 'anyone',
    response: oauthClient,
  }),
  oauth: route({
    method: 'post',
    path: '/auth/oauth',
    summary: "Sign in with the issuer's authorization code",
    access: 'anyone',
    body: oauthInput,
    response: session,
  }),
  signOutEverywhere: route({
    method: 'post',
    path: '/auth/sign-out-everywhere',
    summary: 'End every session of this account',
    access: 'user',
  }),
  status: route({
    method: 'get',
    path: '/me/account',
    summary: 'How the signed-in user can sign in',
    access: 'user',
    response: accountStatus,
  }),
  changePassword: route({
    method: 'put',
    path: '/me/password',
    summary: 'Set a new password, and end the other sessions',
    access: 'user',
    body: passwordChange,
  }),
  remove: route({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account, with its profile, files and registrations',
    access: 'user',
  }),
  signOut: route({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
  }),
  me: route({
    method: 'get',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    response: user,
  }),
};
