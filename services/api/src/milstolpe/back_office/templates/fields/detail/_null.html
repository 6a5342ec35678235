<span class="text-secondary">–</span>
