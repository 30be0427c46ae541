import formbody from '@fastify/formbody';
import * as z from 'zod';
import {RATE_LIMITS} from '../limits.js';
import {FORMS} from '../pages/forms.js';
import {formPage, messagePage} from '../pages/layout.js';
import {Refusal} from '../refusal.js';
import {pages} from '../wording.js';
import {answerTo} from './errors.js';
import {toRateLimit} from './rateLimit.js';

const show = (reply, status, page) =>
  reply.code(status).type('text/html; charset=utf-8').send(page);

function addForm(app, context, path, form) {
  const fields = z.object(
    Object.fromEntries(form.inputs.map(({name, schema}) => [name, schema])),
  );

  function queryOf(request) {
    const {data} = form.query.safeParse(request.query);
    if (!data) {
      throw new Refusal(400, form.badQuery);
    }
    return data;
  }

  function page(request, problems) {
    const search = new URLSearchParams(queryOf(request));
    const links = form.links.map(to => [FORMS[to].title, `${to}?${search}`]);
    return formPage(form, {values: request.body ?? {}, problems, links});
  }

  const schema = {hide: true};
  app.get(path, {schema}, (request, reply) => show(reply, 200, page(request)));

  const config = {rateLimit: toRateLimit(RATE_LIMITS.forms)};
  app.post(path, {schema, config}, async (request, reply) => {
    const query = queryOf(request);
    const {data, error} = fields.safeParse({...request.body});
    if (error) {
      const problems = error.issues.map(it => [it.path[0], it.message]);
      return show(reply, 422, page(request, Object.fromEntries(problems)));
    }
    try {
      const next = await form.submit(context, {...data, ...query});
      return form.done
        ? show(reply, 200, messagePage(...form.done))
        : reply.redirect(next, 303);
    } catch (failure) {
      const {status, message} = answerTo(failure, request);
      const problems = {[failure.field ?? 'form']: message};
      return show(reply, status, page(request, problems));
    }
  });
}

/** The hosted pages: sign in, sign up, reset and address verification. */
export async function pageRoutes(app, context) {
  await app.register(formbody);
  app.setErrorHandler((error, request, reply) => {
    const {status, message} = answerTo(error, request);
    return show(reply, status, messagePage(pages.problem, message));
  });
  for (const [path, form] of Object.entries(FORMS)) {
    addForm(app, context, path, form);
  }
}
