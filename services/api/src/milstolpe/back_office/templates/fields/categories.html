{{ data | join(", ") }}
