import { route } from '../contract';
import { session, signInInput, signUpInput, user } from './schemas';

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
