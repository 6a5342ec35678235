<span class="category-tags" role="img" aria-label="{{ data | join(', ') }}" title="{{ data | join(', ') }}">
  {% for label, licence_class in [("Car", "B"), ("Truck", "C"), ("Motorcycle", "A"), ("Moped", "AM")] if label in data %}
    <span class="status-tag">{{ licence_class }}</span>
  {% endfor %}
</span>
