import formbody from '@fastify/formbody';
import * as z from 'zod';
import {RATE_LIMITS} from '../limits.js';
import {FormClosed} from '../pages/FormClosed.js';
import {FORMS} from '../pages/forms.js';
import {formPage, messagePage, privacyPage} from '../pages/layout.js';
import {pages} from '../pages/wording.js';
import {toErrorResponse} from './errors.js';
import {toRateLimit} from './rateLimit.js';

const schema = {hide: true};

const show = (reply, status, page) =>
  reply.code(status).type('text/html; charset=utf-8').send(page);

/** Links to the other forms that this query can open, each with the part that it takes. */
const listLinks = (paths, query) =>
  paths.flatMap(path => {
    const {data} = FORMS[path].query.safeParse(query);
    return data
      ? [[FORMS[path].title, `${path}?${new URLSearchParams(data)}`]]
      : [];
  });

function addForm(app, context, path, form) {
  const fields = z.object(
    Object.fromEntries(form.inputs.map(input => [input.name, input.schema])),
  );

  function readQuery(request) {
    const {data} = form.query.safeParse(request.query);
    if (!data) {
      throw new FormClosed(400, form.badQuery);
    }
    return data;
  }

  async function render(request, problems) {
    const query = readQuery(request);
    return formPage(form, {
      text: (await form.check?.(context, query)) ?? form.text,
      values: request.body ?? {},
      problems,
      links: listLinks(form.links, query),
    });
  }

  app.get(path, {schema}, async (request, reply) =>
    show(reply, 200, await render(request)),
  );

  const config = {rateLimit: toRateLimit(RATE_LIMITS.forms)};
  app.post(path, {schema, config}, async (request, reply) => {
    const query = readQuery(request);
    const showProblems = async (status, problems) =>
      show(reply, status, await render(request, Object.fromEntries(problems)));
    const {data, error} = fields.safeParse({...request.body});
    if (error) {
      return showProblems(
        422,
        error.issues.map(it => [it.path[0], it.message]),
      );
    }
    try {
      const next = await form.submit(context, {...data, ...query});
      const links = listLinks(form.doneLinks ?? [], query);
      return form.done
        ? show(reply, 200, messagePage({...form.done, links}))
        : reply.redirect(next, 303);
    } catch (failure) {
      if (failure instanceof FormClosed) {
        throw failure;
      }
      const {status, message} = toErrorResponse(failure, request);
      return showProblems(status, [[failure.field ?? 'form', message]]);
    }
  });
}

/** The hosted pages: the account forms, and privacy. */
export async function pageRoutes(app, context) {
  await app.register(formbody);
  app.setErrorHandler((error, request, reply) => {
    const {status, message} = toErrorResponse(error, request);
    const page = error.page ?? {title: pages.problem, text: message};
    return show(reply, status, messagePage(page));
  });
  for (const [path, form] of Object.entries(FORMS)) {
    addForm(app, context, path, form);
  }
  app.get('/privacy', {schema}, (request, reply) =>
    show(reply, 200, privacyPage(context.settings.contact)),
  );
}
