const DEFAULT_RADIUS = 0.07;

function getInput(item, name) {
  return item.querySelector(`[name$=".${name}"]`);
}

function createCircle(item) {
  const circle = Object.assign(document.createElement('span'), { className: 'tap-area' });
  circle.dataset.name = getInput(item, 'id').value;
  for (const name of ['x', 'y', 'radius']) {
    circle.style.setProperty(`--${name}`, getInput(item, name).valueAsNumber || 0);
  }
  return circle;
}

/** Draws an exercise's areas on its picture. A click moves the area whose row last had the focus. */
export function initializeTapAreas(form) {
  const list = form.querySelector('#tap_areas');
  const scene = form.elements.image_path.closest('.lookup').querySelector('.scene');
  let focusedItem = null;

  function drawCircles() {
    scene.querySelectorAll('.tap-area').forEach((circle) => circle.remove());
    if (!list.closest('[hidden]')) {
      scene.append(...[...list.querySelectorAll('.field-list-item')].map(createCircle));
    }
  }

  list.addEventListener('focusin', ({ target }) => {
    focusedItem = target.closest('.field-list-item');
  });
  scene.addEventListener('click', ({ clientX, clientY }) => {
    if (focusedItem) {
      const { left, top, width, height } = scene.getBoundingClientRect();
      getInput(focusedItem, 'x').value = ((clientX - left) / width).toFixed(3);
      getInput(focusedItem, 'y').value = ((clientY - top) / height).toFixed(3);
      getInput(focusedItem, 'radius').value ||= DEFAULT_RADIUS;
    }
  });
  for (const eventType of ['input', 'change', 'click']) {
    form.addEventListener(eventType, drawCircles);
  }
  drawCircles();
}
