// These pages state what the code does. Change them with it.

const terms = {
  title: 'Terms of use',
  icon: 'page',
  summary: 'Plinth puts your product photos on new backgrounds. By using it you accept these terms.',
  sections: {
    'Your account':
      'Plinth makes an account for this device when you first open it. Until you link an e-mail address, this device is the only way in: if you lose it, remove the app or clear its data, you may lose your credits and History. Anyone who can read mail at a linked address can sign in. Accounts and balances are never merged.',
    Credits:
      'Each background costs one credit, charged when your task is accepted. A result that fails or times out is refunded automatically, and a retry costs one credit again. A finished result is not refunded, even if you reject it. Credits do not expire, have no cash value and cannot be moved to another account.',
    'The watermark':
      'Results carry a watermark until a purchase is verified. A pack removes it for as long as you keep the account. A plan removes it while the plan is paid for. Both apply to your earlier results too. Do not remove or hide the watermark by other means.',
    'Plans and packs':
      'The App Store or Google Play takes the payment, at the price it shows before you confirm. A pack is one payment. A plan renews and adds its credits every week or month until you cancel it in that store, at least 24 hours before a renewal. Removing the app or deleting your account does not cancel it.',
    Refunds:
      'Ask the store that took the payment. A refunded purchase no longer removes the watermark. Nothing here limits the rights that consumer law gives you.',
    'Results can be wrong':
      'Results are made with AI and may contain errors. Plinth’s checks help you inspect them, and are no guarantee that an image is accurate or that a marketplace will accept it. You are responsible for what you publish, and you agree to follow the rights policy.',
    Availability:
      'Plinth is provided as it is, and may be interrupted or changed. Export the images that you want to keep.',
    Leaving:
      'You can delete your account in Account at any time. Unused credits go with it, and restoring purchases does not bring them back.',
  },
};

const rights = {
  title: 'Rights policy',
  icon: 'shield',
  summary: 'Use only photos you have the right to use, and show buyers the product they will get.',
  sections: {
    'Photos you may use':
      'Upload a photo only if you took it or its owner allows you to edit and publish it. A picture from a maker’s site or another seller’s listing needs their permission, and so does any person shown in it. You confirm this for every photo.',
    'No misleading listings':
      'Do not use Plinth to hide damage, to suggest that something is included when it is not, or to offer counterfeit or unlawful goods.',
    'Inspect every result':
      'Compare it with your photo: labels, color, shape, quantity, condition and edges. Look for added text or accessories. Reject a result that differs from the real product.',
    'Marketplace rules':
      'Each marketplace has its own rules for backgrounds, watermarks and edited images, and some ask you to say that AI was used. Check them before you publish.',
    'Your photos stay yours':
      'Plinth claims no ownership of your photos or results. You allow it to store and process them only to make your results and show them to you. You may use exported images commercially, backgrounds included.',
  },
};

const privacy = {
  title: 'Privacy',
  icon: 'lock',
  summary:
    'Plinth keeps what it needs to make your images and count your credits. It has no ads, analytics or tracking.',
  sections: {
    'Your account':
      'An account is a random identifier, with your e-mail address if you link one. The address is used only to sign you in. Your credit ledger, tasks, review checklists and a record of each export are kept with the account.',
    'Your photos':
      'Plinth opens only the photo you choose, and uploads it when you tap Generate. Its location and camera details are removed on your device first. Photos and results stay in private storage under your account until you delete the task or the account. Plinth does not publish them, sell them or train models on them.',
    'Making the images':
      'Photos are processed on Plinth’s servers. For catalog scenes, the picture of your product may go to a separate image model, without your identifier or address.',
    Purchases:
      'Apple or Google takes the payment, and Plinth never sees your card. The store is given your account’s random identifier. Plinth keeps the product, the transaction number and the dates.',
    'Who else handles data':
      'The database, files and sign-in run on Supabase, and a mail provider delivers codes. Their logs record requests and sign-ins, with IP and e-mail addresses. Logs and backups can outlast a deleted account.',
    'On this device':
      'Recent tasks and images are saved so that you can use them offline. Your sign-in is kept in the phone’s secure storage or, in a browser, in the site’s own storage.',
    Deleting:
      'Deleting a task removes its photo and results. Deleting your account removes all its tasks, files, ledger, purchases and e-mail address. Plinth keeps a one-way fingerprint of each store transaction, tied to no account, so that none is credited twice. Images you exported stay where you saved them. Removing the app or switching accounts deletes nothing from the servers.',
  },
};

export const LEGAL_PAGES = { terms, rights, privacy };
