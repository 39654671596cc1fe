import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

const compiledTemplates = new Map<string, Handlebars.TemplateDelegate>();

/** Renders `<name>.hbs` of this directory. The build copies the templates beside the bundle. */
export function renderTemplate(name: string, data: object): string {
  let template = compiledTemplates.get(name);
  if (!template) {
    template = Handlebars.compile(readFileSync(`${import.meta.dirname}/${name}.hbs`, 'utf8'));
    compiledTemplates.set(name, template);
  }
  return template(data);
}
