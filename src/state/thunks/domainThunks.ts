import isEqual from 'lodash/isEqual';
import type { DomainEdit } from '../../rules/domainEdits';
import { getAsciiName } from '../../rules/domainName';
import type { Domain, DomainFields } from '../../types/domain';
import { changeDomains } from './changeDomains';
import type { DomainThunk } from './changeDomains';

/** Maps each edited record to the record that it replaced. */
type UndoLog = Map<Domain, Domain>;

/** Adds a domain, or overwrites the fields of the one with `domainId`. */
export const saveDomain = (
  fields: DomainFields,
  domainId?: string,
): DomainThunk<Domain> =>
  changeDomains((domains, { now, createId }) => {
    const asciiName = getAsciiName(fields.name);
    if (
      domains.some(
        ({ id, name }) => getAsciiName(name) === asciiName && id !== domainId,
      )
    ) {
      return { kind: 'refused', reason: 'duplicateName' };
    }
    const updatedAt = now.toISOString();
    if (domainId === undefined) {
      const added = {
        id: createId(),
        ...fields,
        createdAt: updatedAt,
        updatedAt,
      };
      return { kind: 'changed', domains: [...domains, added], details: added };
    }
    const existing = domains.find(({ id }) => id === domainId);
    if (!existing) {
      return { kind: 'refused', reason: 'notFound' };
    }
    const edited = { ...existing, ...fields, updatedAt };
    return {
      kind: 'changed',
      domains: domains.map(domain => (domain === existing ? edited : domain)),
      details: edited,
    };
  });

export const deleteDomains = (domainIds: string[]): DomainThunk<null> =>
  changeDomains(domains => {
    const idSet = new Set(domainIds);
    return {
      kind: 'changed',
      domains: domains.filter(({ id }) => !idSet.has(id)),
      details: null,
    };
  });

export const editDomains = (
  domainIds: string[],
  edit: DomainEdit,
): DomainThunk<UndoLog> =>
  changeDomains((domains, { now }) => {
    const idSet = new Set(domainIds);
    const updatedAt = now.toISOString();
    const undoLog: UndoLog = new Map();
    const applyEdit = (domain: Domain): Domain => {
      const changes = edit(domain);
      if (
        Object.entries(changes).every(([field, value]) =>
          isEqual(domain[field as keyof Domain], value),
        )
      ) {
        return domain;
      }
      const edited = { ...domain, ...changes, updatedAt };
      undoLog.set(edited, domain);
      return edited;
    };
    return {
      kind: 'changed',
      domains: domains.map(domain =>
        idSet.has(domain.id) ? applyEdit(domain) : domain,
      ),
      details: undoLog,
    };
  });

/** A record that changed again is no longer a key of `undoLog`, so its later change is kept. */
export const undoEdit = (undoLog: UndoLog): DomainThunk<null> =>
  changeDomains(domains => ({
    kind: 'changed',
    domains: domains.map(domain => undoLog.get(domain) ?? domain),
    details: null,
  }));
