<a class="row-title" href="{{ row._meta.detailUrl }}">{{ data }}</a>
