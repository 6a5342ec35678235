{{ "Yes" if data else "No" }}
