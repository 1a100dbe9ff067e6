default:
    @just --list

# Serve the app with sample data and test logins.
dev:
    npm run dev

# Run every check.
test:
    npm test

# Format, lint and type-check, which is much quicker.
check:
    npm run format && npm run lint && npm run typecheck

# Write a migration for the changes in packages/server/src/schema.
migration name:
    npx yarn workspace @tarazu/server migration --name {{name}}

# Run all benchmarks, or the named suites.
bench *suites:
    npm run bench -- {{suites}}
