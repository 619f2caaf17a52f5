Feature: Projects

  Scenario: 1. New user with no projects
    Given a new user
    When they open the app
    Then Projects shows the empty state and a "Create your first project" button

  Scenario: 2. New Project screen
    Given the New Project screen
    When I enter the name "Flat in Lyon" and 50 m², and choose Assistant
    Then the chat opens
    And the project appears in the list

  Scenario: 12. A project in the list
    Given a project in the list
    When I delete it and tap Undo within 10 s
    Then the project is restored unchanged
