<span class="text-secondary">{{ data }}</span>
