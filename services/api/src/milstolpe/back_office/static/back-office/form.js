import { initializeLookup } from './lookup.js';
import { initializeTapAreas } from './tapAreas.js';

const form = document.querySelector('.edit-form');

function initializeVariantSections(variantSelect) {
  function showMatchingSections() {
    for (const section of form.querySelectorAll('[data-variants]')) {
      section.hidden = !section.dataset.variants.split(' ').includes(variantSelect.value);
    }
  }
  variantSelect.addEventListener('change', showMatchingSections);
  showMatchingSections();
}

function warnAboutUnsavedChanges() {
  const serializeForm = () => new URLSearchParams(new FormData(form)).toString();
  let savedValues = 'unsaved' in form.dataset ? null : serializeForm();
  form.addEventListener('submit', () => (savedValues = serializeForm()));
  window.addEventListener('beforeunload', (event) => {
    if (serializeForm() !== savedValues) {
      event.preventDefault();
    }
  });
}

/** starlette-admin renders a list's buttons without a name or keyboard access. */
function labelListButtons(root) {
  $('.field-list-btn-remove', root).attr('aria-label', 'Remove item');
  $('.field-list-btn-add', root)
    .attr({ href: '#', role: 'button' })
    .addClass('btn')
    .on('click', (event) => event.preventDefault());
}

// starlette-admin calls this for the document, and for each item that is added to a list.
StarletteAdmin.registerFieldInitializer((root) => {
  $('.lookup', root).each((_index, element) => initializeLookup(element, form));
  labelListButtons(root);
});

warnAboutUnsavedChanges();
if (form.dataset.variantField) {
  initializeVariantSections(form.elements[form.dataset.variantField]);
}
if (form.querySelector('#tap_areas')) {
  initializeTapAreas(form);
}
